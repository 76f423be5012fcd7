import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMarkdown, type useMarkdownHookOptions } from 'react-native-marked';

import { colors, fonts, spacing, typography } from '@/constants/theme';

const BODY_STYLE = { ...typography.body, lineHeight: 23, color: colors.textOnHero };

// Each font weight is a family of its own, so the library's default weights are reset.
const MARKDOWN_OPTIONS: useMarkdownHookOptions = {
  colorScheme: 'dark',
  styles: {
    text: BODY_STYLE,
    li: BODY_STYLE,
    em: BODY_STYLE,
    strong: { ...BODY_STYLE, fontFamily: fonts.bold, fontWeight: 'normal' },
    paragraph: { paddingVertical: spacing.xs },
    h2: {
      ...typography.heading,
      fontWeight: 'normal',
      color: colors.text,
      marginTop: spacing.lg,
      marginBottom: 0,
      paddingBottom: spacing.xs,
      borderBottomWidth: 0,
    },
  },
};

interface MarkdownBodyProps {
  markdown: string;
}

export function MarkdownBody({ markdown }: MarkdownBodyProps): ReactElement {
  return <View>{useMarkdown(markdown, MARKDOWN_OPTIONS)}</View>;
}
