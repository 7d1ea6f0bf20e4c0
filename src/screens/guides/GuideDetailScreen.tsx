import { GuidePage } from '../../features/guides/GuidePage';
import type { ScreenProps } from '../../lib/screenParams';

export function GuideDetailScreen({ navigation, route }: ScreenProps<'GuideDetail'>) {
  return (
    <GuidePage
      stateCode={route.params.stateCode.toUpperCase()}
      onOpenGuide={(stateCode) => navigation.push('GuideDetail', { stateCode })}
    />
  );
}
