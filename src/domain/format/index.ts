// Every distance, height, duration and date that a walker sees is formatted by this module.
export * from './dates';
export * from './durations';
export * from './lengths';
export * from './numbers';
export * from './units';
