import { GENERAL_GUIDE_CODE, type StateGuide } from '@eight-bells/contract/guides/guide';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Glyph, type GlyphName } from '../../ui/Glyph';
import { ListRow } from '../../ui/ListRow';
import { NumberedSteps } from '../../ui/NumberedSteps';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';
import { GuideSources } from './GuideSources';

interface GuideArticleProps {
  guide: StateGuide;
  onOpenGeneralGuide: () => void;
}

export function GuideArticle({ guide, onOpenGeneralGuide }: GuideArticleProps) {
  return (
    <>
      <Words kind="strong">{guide.summary}</Words>
      <StatusPanel tone="info" icon="waves" title={t('guides.distance')} body={guide.minDistanceNote} />
      <StepsSection title={t('guides.permitSteps')} steps={guide.permitSteps} />
      <StepsSection title={t('guides.travelSteps')} steps={guide.travelSteps} />
      {guide.stateCode !== GENERAL_GUIDE_CODE && (
        <RowGroup>
          <ListRow
            icon="flight"
            label={t('guides.travelSteps')}
            detail={t('guides.travelDetail')}
            onPress={onOpenGeneralGuide}
          />
        </RowGroup>
      )}
      <StepsSection title={t('guides.burialSteps')} steps={guide.burialSteps} />
      <ListSection title={t('guides.dayChecklist')} icon="check" entries={guide.dayChecklist} />
      <ListSection title={t('guides.offices')} icon="account-balance" entries={guide.offices} />
      <Words kind="detail" tone="soft">
        {t('guides.disclaimer')}
      </Words>
      <GuideSources sources={guide.sources} />
    </>
  );
}

function StepsSection({ title, steps }: { title: string; steps: string[] }) {
  if (steps.length === 0) return null;
  return (
    <Stack>
      <SectionTitle title={title} />
      <Card>{steps.length === 1 ? <Words>{steps[0]}</Words> : <NumberedSteps steps={steps} />}</Card>
    </Stack>
  );
}

function ListSection({ title, icon, entries }: { title: string; icon: GlyphName; entries: string[] }) {
  if (entries.length === 0) return null;
  return (
    <Stack>
      <SectionTitle title={title} />
      <Card>
        <Stack role="list">
          {entries.map((entry, index) => (
            <Row key={index} role="listitem" gap="md" align="flex-start">
              <Glyph name={icon} tone="accent" />
              <Words selectable>{entry}</Words>
            </Row>
          ))}
        </Stack>
      </Card>
    </Stack>
  );
}
