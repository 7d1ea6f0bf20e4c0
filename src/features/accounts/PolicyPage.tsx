import { Page } from '../../ui/Page';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

interface PolicyPageProps {
  title: string;
  intro: string;
  sections: { title: string; body: string }[];
}

export function PolicyPage({ title, intro, sections }: PolicyPageProps) {
  return (
    <Page title={title}>
      <Words kind="strong">{intro}</Words>
      {sections.map((section) => (
        <Stack key={section.title} gap="sm">
          <SectionTitle title={section.title} />
          <Words selectable>{section.body}</Words>
        </Stack>
      ))}
    </Page>
  );
}
