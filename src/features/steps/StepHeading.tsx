import { Stack } from '../../ui/Stack';
import { StepMeter } from '../../ui/StepMeter';
import { Words } from '../../ui/Words';

interface StepHeadingProps {
  title: string;
  intro: string;
  stepIndex: number;
  stepCount: number;
}

export function StepHeading({ title, intro, stepIndex, stepCount }: StepHeadingProps) {
  return (
    <Stack gap="sm">
      {stepCount > 1 && <StepMeter step={stepIndex + 1} total={stepCount} />}
      <Words kind="heading" role="heading" aria-level={2}>
        {title}
      </Words>
      <Words tone="soft">{intro}</Words>
    </Stack>
  );
}
