import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { defineRoutes } from '@eight-bells/contract/core/route';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Text } from 'react-native';
import { z } from 'zod';
import { type KeptPhoto, uploadKeptPhoto } from '../../src/features/photos/keptPhotos';
import { PhotoChooser } from '../../src/features/photos/PhotoChooser';
import { useKeptPhotoSource } from '../../src/features/photos/useKeptPhotoSource';
import { usePhotoSource } from '../../src/features/photos/usePhotoSource';
import { useSignOut } from '../../src/features/session/useSignOut';
import { useRead, useReadPages } from '../../src/hooks/useRead';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useWrite } from '../../src/hooks/useWrite';
import type { Area } from '../../src/navigation/area';
import { switchMode, useMode } from '../../src/store/mode';
import { savedStore } from '../../src/store/savedStore';
import { FormError } from '../../src/ui/FormError';
import { Loaded } from '../../src/ui/Loaded';
import { Page } from '../../src/ui/Page';
import { PagedList } from '../../src/ui/PagedList';
import { TextField } from '../../src/ui/TextField';

// The smallest screens that use each part of the frame, so that its tests stand apart from any real area.

const payment = z.object({ card: z.string().min(4) });

export const routes = defineRoutes({
  booking: { method: 'GET', path: '/bookings/:id', summary: '', access: 'party' },
  guide: { method: 'GET', path: '/guides/:id', summary: '', access: 'public' },
  orders: { method: 'GET', path: '/orders', summary: '', access: 'user' },
  pay: { method: 'POST', path: '/orders', summary: '', access: 'user', body: payment, idempotent: true },
});

export const useBasket = savedStore({ name: 'basket', scope: 'personal', version: 1 }, () => ({ items: [] }));

function Reading({ route, id }) {
  const query = useRead(route, { params: { id } }, { saved: 'always' });
  return <Loaded query={query}>{({ text }) => <Text>{text.trim()}</Text>}</Loaded>;
}

function Back() {
  return <Button title="Back" onPress={useNavigation().goBack} />;
}

const screenOf = (draw) =>
  function SampleScreen({ route }) {
    return (
      <>
        {draw(route.params)}
        <Back />
      </>
    );
  };

function tabSaying(text: string) {
  const SampleTab = () => <Page title={text} />;
  return { component: SampleTab };
}

function Find() {
  const navigation = useNavigation();
  return (
    <Page title="Find">
      <Button title="Open booking" onPress={() => navigation.navigate('BookingDetail', { bookingId: '7' })} />
    </Page>
  );
}

function Profile() {
  const mode = useMode();
  return (
    <>
      <Button title="Sign out" onPress={useSignOut()} />
      <Button title="Switch" onPress={() => switchMode(getOppositeRole(mode))} />
      <Back />
    </>
  );
}

function Checkout() {
  const pay = useWrite(routes.pay, { refreshes: ['/bookings'] });
  const form = useSchemaForm(payment, { card: '4242424242424242' });
  return (
    <>
      <Reading route={routes.booking} id="7" />
      <TextField control={form.control} name="card" label="Card" />
      <FormError error={form.formState.errors.root} />
      <Button title="Pay" onPress={form.submit((body) => pay.mutateAsync({ body }))} />
    </>
  );
}

function Orders() {
  const orders = useReadPages(routes.orders, { query: { limit: 1 } }, { saved: 'recent' });
  return (
    <>
      <Text>{`${orders.items.length} loaded`}</Text>
      <Button title="More" onPress={orders.loadMore} />
      <PagedList query={orders} renderItem={({ id }) => <Text>{id}</Text>} />
    </>
  );
}

function Photos() {
  const [isChoosing, setChoosing] = useState(false);
  const [kept, setKept] = useState<KeptPhoto>();
  const [url, setUrl] = useState<string>();
  const uploaded = usePhotoSource(url, 'thumb');
  return (
    <>
      <Button title="Add" onPress={() => setChoosing(true)} />
      <PhotoChooser
        open={isChoosing}
        onClose={() => setChoosing(false)}
        onChosen={([photo]) => setKept(photo)}
      />
      <Text>{useKeptPhotoSource(kept?.name)?.uri}</Text>
      <Button
        title="Upload"
        onPress={async () => setUrl((await uploadKeptPhoto(kept.name, 'document')).url)}
      />
      <Text>{`${uploaded?.uri} ${uploaded?.headers?.Authorization}`}</Text>
    </>
  );
}

export const AREAS: Area[] = [
  {
    tabs: {
      Guides: tabSaying('All guides'),
      Find: { component: Find },
      Bookings: { ...tabSaying('My bookings'), useBadge: () => 2 },
      Inbox: { ...tabSaying('My requests'), useBadge: () => 3 },
      Payouts: tabSaying('My payouts'),
    },
    screens: {
      SignIn: { component: screenOf(() => <Text>Who are you?</Text>), access: 'signIn' },
      Profile: { component: Profile, access: 'private', path: 'profile' },
      Orders: { component: Orders, access: 'private', path: 'orders' },
      Checkout: { component: Checkout, access: 'private', path: 'checkout' },
      CaptainOnboarding: { component: Photos, access: 'private', path: 'photos' },
      PayoutAccount: { component: Back, access: 'private', path: 'bank', mode: 'captain' },
      BookingDetail: {
        component: screenOf(({ bookingId }) => <Reading route={routes.booking} id={bookingId} />),
        access: 'private',
        path: 'bookings/:bookingId',
      },
      GuideDetail: {
        component: screenOf(({ stateCode }) => <Reading route={routes.guide} id={stateCode} />),
        access: 'public',
        path: 'guides/:stateCode',
      },
    },
  },
];
