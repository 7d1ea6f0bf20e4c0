import { guideContent } from '@eight-bells/contract/guides/guide';
import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { describe, expect, test } from 'vitest';
import { SHIPPED_EDITION } from '../../src/guides/content/edition';
import { loadShippedGuides, publishGuide } from '../../src/guides/publishGuide';
import { worldForFile } from '../worldForFile';

const COASTAL_STATES = 'AL AK CA CT DE FL GA HI LA ME MD MA MS NH NJ NY NC OR RI SC TX VA WA'.split(' ');
const GREAT_LAKES_STATES = 'IL IN MI MN OH PA WI'.split(' ');

const world = await worldForFile();
const { items: shippedGuides, nextCursor } = await world.call(null, guideRoutes.listGuides);

const getShippedGuide = (code) => shippedGuides.find(({ stateCode }) => stateCode === code);

async function fetchGuide(code) {
  const { items } = await world.call(null, guideRoutes.listGuides);
  return items.find(({ stateCode }) => stateCode === code);
}

const buildContent = (code, changes) => guideContent.parse({ ...SHIPPED_EDITION.guides[code], ...changes });

describe('shipped content', () => {
  test('a new database serves 30 state guides and the general guide without a token', () => {
    const codes = shippedGuides.map(({ stateCode }) => stateCode);
    expect(codes.sort()).toEqual([...COASTAL_STATES, ...GREAT_LAKES_STATES, 'US'].sort());
    expect(nextCursor).toBeNull();
  });

  test('a guide has the fields of StateGuide', () => {
    expect(getShippedGuide('CA')).toMatchObject({
      title: 'California',
      permitSteps: expect.arrayContaining([expect.stringContaining('VS 9')]),
      minDistanceNote: expect.stringContaining('3 nautical miles'),
      dayChecklist: expect.arrayContaining(['The California disposition permit (form VS 9)', 'The ashes']),
      updatedAt: SHIPPED_EDITION.updatedAt.toISOString(),
    });
  });

  test('the California guide says that 500 yards is not enough in the ocean', () => {
    expect(getShippedGuide('CA').minDistanceNote).toMatch(/500 yards.*not enough in the ocean/);
  });

  test.each([...GREAT_LAKES_STATES, 'NY'])('the %s guide limits the federal rule to the ocean', (code) => {
    expect(getShippedGuide(code).minDistanceNote).toContain('concerns the ocean, not the Great Lakes');
  });

  test('the absence of a state rule is stated only as a finding', () => {
    expect(JSON.stringify(shippedGuides)).not.toMatch(/(?<!we found )no state (rule|law)/i);
  });
});

describe('publishing', () => {
  const upgradeDate = new Date('2031-03-01T12:00:00Z');

  test('publishGuide replaces the content and sets updatedAt from the clock', async () => {
    world.clock.moveTo('2030-05-05T12:00:00Z');
    await publishGuide(world.ctx, 'OR', buildContent('OR', { summary: 'Edited' }));
    expect(await fetchGuide('OR')).toMatchObject({
      summary: 'Edited',
      updatedAt: expect.stringMatching(/^2030-05-05/),
    });
  });

  test('publishGuide creates a guide for a state that has none', async () => {
    await publishGuide(world.ctx, 'PR', buildContent('US', { title: 'Puerto Rico' }));
    expect((await fetchGuide('PR')).title).toBe('Puerto Rico');
  });

  test('an upgrade keeps a guide that an operator published', async () => {
    await publishGuide(world.ctx, 'FL', buildContent('FL', { summary: 'Edited' }));
    await loadShippedGuides(world.ctx, {
      updatedAt: upgradeDate,
      guides: { FL: buildContent('FL', { summary: 'Upgraded' }) },
    });
    expect((await fetchGuide('FL')).summary).toBe('Edited');
  });

  test('an upgrade replaces a guide that no operator edited', async () => {
    await loadShippedGuides(world.ctx, {
      updatedAt: upgradeDate,
      guides: { GA: buildContent('GA', { summary: 'Upgraded' }) },
    });
    expect(await fetchGuide('GA')).toMatchObject({
      summary: 'Upgraded',
      updatedAt: upgradeDate.toISOString(),
    });
  });

  test('an upgrade keeps updatedAt of a guide whose content is unchanged', async () => {
    await loadShippedGuides(world.ctx, { updatedAt: upgradeDate, guides: { TX: SHIPPED_EDITION.guides.TX } });
    expect(await fetchGuide('TX')).toEqual(getShippedGuide('TX'));
  });

  test('restarting an older release does not revert an upgraded guide', async () => {
    await loadShippedGuides(world.ctx, {
      updatedAt: upgradeDate,
      guides: { ME: buildContent('ME', { summary: 'Upgraded' }) },
    });
    await world.stopServer();
    await world.startServer();
    expect((await fetchGuide('ME')).summary).toBe('Upgraded');
  });
});
