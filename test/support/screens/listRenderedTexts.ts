import { screen } from '@testing-library/react-native';

type RenderedElement = typeof screen.root;

function getTextContent(node: RenderedElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Lists every mounted text and accessibility label, those of hidden screens included. */
export function listRenderedTexts(): string[] {
  const options = { includeHiddenElements: true };
  const texts = screen.queryAllByText(/./, options).map(getTextContent);
  const labels = screen
    .queryAllByLabelText(/./, options)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...texts, ...labels];
}
