import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { useNavigation } from '@react-navigation/native';
import { hasChanges, NEW_BOAT_DRAFT_KEY, useBoatDraft } from '../../features/boats/boatDrafts';
import { BoatOverview } from '../../features/boats/BoatOverview';
import { NewBoatDraftPanel } from '../../features/boats/NewBoatDraftPanel';
import { OwnBoatCard } from '../../features/boats/OwnBoatCard';
import { CaptainStatusPanel } from '../../features/captains/CaptainStatusPanel';
import { useLayout } from '../../hooks/useLayout';
import { usePanes } from '../../hooks/usePanes';
import { useReadPages } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { type Action, ActionButton } from '../../ui/ActionButton';
import { BlankState } from '../../ui/BlankState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { TwoPanes } from '../../ui/TwoPanes';

export function BoatsScreen() {
  const navigation = useNavigation();
  const { twoPanes } = useLayout();
  const query = useReadPages(boatRoutes.list, { query: {} }, { saved: 'recent' });
  const panes = usePanes((boatId: string) => navigation.navigate('OwnBoat', { boatId }));
  const draft = useBoatDraft(NEW_BOAT_DRAFT_KEY);
  const hasDraft = hasChanges(draft);
  const selectedId = twoPanes ? (panes.selected ?? query.items[0]?.id) : undefined;
  const hasNoBoats = query.data !== undefined && query.items.length === 0;

  const addAction: Action = {
    icon: hasDraft ? 'edit' : 'add',
    label: t(hasDraft ? 'boats.draft.resume' : 'boats.add'),
    onPress: () => navigation.navigate('AddBoat'),
  };
  const list = (
    <Page
      title={t('boats.title')}
      scroll={false}
      width="wide"
      footer={!hasNoBoats && <ActionButton {...addAction} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <CaptainStatusPanel />
            {hasDraft && <NewBoatDraftPanel boatName={draft.changes.basics?.name.trim()} />}
          </>
        }
        renderItem={(boat) => (
          <OwnBoatCard boat={boat} selected={boat.id === selectedId} onPress={() => panes.open(boat.id)} />
        )}
        empty={
          <BlankState
            icon="directions-boat"
            title={t('boats.emptyTitle')}
            body={t('boats.emptyBody')}
            action={addAction}
          />
        }
      />
    </Page>
  );
  if (hasNoBoats) return list;
  return (
    <TwoPanes
      list={list}
      detail={selectedId && <BoatOverview key={selectedId} boatId={selectedId} onDeleted={panes.clear} />}
    />
  );
}
