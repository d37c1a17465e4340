import { Children, isValidElement, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';

function extractText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => (isValidElement<TextProps>(child) ? extractText(child.props.children) : child))
    .join('');
}

/**
 * Announces each change of its text, and an alert's initial text. On a phone, `Text` ignores
 * `aria-live`, and `role="alert"` announces nothing.
 */
export function LiveText(props: TextProps) {
  const text = extractText(props.children);
  const previousTextRef = useRef(props.role === 'alert' ? '' : text);
  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  return <Text {...props} />;
}
