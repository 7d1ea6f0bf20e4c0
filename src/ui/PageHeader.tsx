import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { t } from '../i18n/t';
import { size, space, textGrowth } from '../theme/tokens';
import { IconButton } from './IconButton';
import { usePageChrome } from './pageChrome';
import { Row } from './Row';
import { Stack } from './Stack';
import { Words } from './Words';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** What Back does, where that is not to leave the screen. */
  onBack?: () => void;
}

export function PageHeader({ title, subtitle, actions, onBack }: PageHeaderProps) {
  const { place, accessory } = usePageChrome();
  const { gutter } = useLayout();
  // The start-up and crash pages stand outside any navigator.
  const navigation = use(NavigationContext);
  const back =
    onBack ?? (place === 'pushed' && navigation?.canGoBack() ? () => navigation.goBack() : undefined);
  // A tab's outlined buttons align with the gutter by their border, and plain icon buttons by their glyph.
  const isTabRoot = place === 'tabRoot';
  const paddingRight = isTabRoot ? gutter : gutter - space.sm;
  return (
    <Row
      gap={isTabRoot ? 'sm' : 'xs'}
      style={[
        styles.bar,
        place !== 'pushed' && styles.tall,
        { paddingLeft: back ? space.xs : gutter, paddingRight },
      ]}
    >
      {back && <IconButton icon="arrow-back" label={t('ui.back')} onPress={back} />}
      <Stack gap="none" grow>
        <Words
          kind={TITLE_KINDS[place]}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={textGrowth.large}
        >
          {title}
        </Words>
        {subtitle ? (
          <Words kind="detail" tone="soft" numberOfLines={1} maxFontSizeMultiplier={textGrowth.large}>
            {subtitle}
          </Words>
        ) : null}
      </Stack>
      {actions}
      {accessory}
    </Row>
  );
}

const TITLE_KINDS = { tabRoot: 'title', detail: 'heading', pushed: 'section' } as const;

const styles = StyleSheet.create({
  bar: { minHeight: size.bar, paddingVertical: space.xs },
  tall: { minHeight: size.bar + space.sm, paddingTop: space.md },
});
