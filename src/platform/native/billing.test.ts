import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { requireNativeModule } from 'expo';
import { nativeBilling } from './billing';

jest.mock('expo', () => {
  const storeBilling = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(),
    finishPurchase: jest.fn(),
    restore: jest.fn(),
    openManage: jest.fn(),
    addListener: jest.fn(),
  };
  return { requireNativeModule: (name: string) => ({ StoreBilling: storeBilling })[name] };
});

const MODULE_DIRECTORY = join(__dirname, '../../../modules/store-billing');
const MONTHLY = { id: 'fellmark_plus_monthly', displayPrice: '3,49 €', isTrialEligible: true } as const;
const QUARTERLY = { id: 'fellmark_plus_quarterly', displayPrice: '7,99 €', isTrialEligible: true } as const;

const { addListener, ...nativeFunctions } = requireNativeModule('StoreBilling');

test('lists Monthly first, whatever order the store returns', async () => {
  nativeFunctions.getProducts.mockResolvedValue([QUARTERLY, MONTHLY]);

  expect(await nativeBilling.getProducts()).toEqual([MONTHLY, QUARTERLY]);
});

test('omits a product that the store does not return', async () => {
  nativeFunctions.getProducts.mockResolvedValue([QUARTERLY]);

  expect(await nativeBilling.getProducts()).toEqual([QUARTERLY]);
});

test.each([
  ['purchase', () => nativeBilling.purchase(MONTHLY.id, 'install-id'), [MONTHLY.id, 'install-id']],
  ['getPurchases', () => nativeBilling.getPurchases(), []],
  ['finishPurchase', () => nativeBilling.finishPurchase('purchase-id'), ['purchase-id']],
  ['restore', () => nativeBilling.restore(), []],
  ['openManage', () => nativeBilling.openManage(), []],
])('forwards %s to the native module', async (functionName, callAdapter, expectedArguments) => {
  nativeFunctions[functionName].mockResolvedValue('native result');

  expect(await callAdapter()).toBe('native result');
  expect(nativeFunctions[functionName]).toHaveBeenCalledWith(...expectedArguments);
});

test('subscribes to the onPurchasesChanged event', () => {
  const listener = jest.fn();

  nativeBilling.subscribe(listener);

  expect(addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
});

test('removes the native listener when unsubscribed', () => {
  const remove = jest.fn();
  addListener.mockReturnValue({ remove });
  const unsubscribe = nativeBilling.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

describe.each([
  'ios/StoreBillingModule.swift',
  'android/src/main/java/uk/fellmark/storebilling/StoreBillingModule.kt',
])('%s', (sourcePath) => {
  const source = readFileSync(join(MODULE_DIRECTORY, sourcePath), 'utf8');

  test('defines exactly the functions that the adapter calls', () => {
    const functionNames = [...source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"/g)].map(([, name]) => name);

    expect(functionNames).toEqual(Object.keys(nativeFunctions));
  });

  test.each(['Name("StoreBilling")', '"onPurchasesChanged"'])('declares %s', (declaration) => {
    expect(source).toContain(declaration);
  });
});
