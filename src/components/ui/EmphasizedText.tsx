import { AppText } from './AppText';

/** Renders `text` with each match of `pattern` in bold. `pattern` must be one capturing group. */
export function EmphasizedText({ text, pattern }: { text: string; pattern: RegExp }) {
  const spans = text.split(pattern).map((part, index) =>
    pattern.test(part) ? (
      <AppText key={index} variant="bodyBold">
        {part}
      </AppText>
    ) : (
      part
    ),
  );
  return <AppText>{spans}</AppText>;
}
