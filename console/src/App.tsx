import { QueryClient } from '@tanstack/react-query';
import { Admin, Resource } from 'react-admin';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { i18nProvider } from './api/messages';
import { AuditList } from './audit/AuditList';
import { BookingList } from './bookings/BookingList';
import { BookingShow } from './bookings/BookingShow';
import { CaptainList } from './captains/CaptainList';
import { CaptainShow } from './captains/CaptainShow';
import { DisputeList } from './disputes/DisputeList';
import { DisputeShow } from './disputes/DisputeShow';
import { GuideCreate, GuideEdit } from './guides/GuideEdit';
import { GuideList } from './guides/GuideList';
import { OrderList } from './orders/OrderList';
import { OrderShow } from './orders/OrderShow';
import { ProductCreate, ProductEdit } from './products/ProductEdit';
import { ProductList } from './products/ProductList';
import { ConsoleLayout } from './shell/ConsoleLayout';
import { Dashboard } from './shell/Dashboard';
import { SignInPage } from './shell/SignInPage';
import { PaymentList, PayoutList, RefundList } from './transfers/TransferLists';
import { darkTheme, lightTheme } from './ui/theme';

const queryClient = new QueryClient({
  defaultOptions: {
    // gcTime: react-admin caches list rows as detail records, but a row has only the summary's fields.
    // refetchOnWindowFocus: a refetch would reset an open form.
    queries: { gcTime: 0, refetchOnWindowFocus: false, retry: false, networkMode: 'always' },
    // By default a mutation made offline is paused, and would move money after reconnecting.
    mutations: { networkMode: 'always' },
  },
});

export function App() {
  return (
    <Admin
      disableTelemetry
      requireAuth
      title="Eight Bells console"
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      theme={lightTheme}
      darkTheme={darkTheme}
      layout={ConsoleLayout}
      loginPage={SignInPage}
      dashboard={Dashboard}
    >
      <Resource name="captains" list={CaptainList} show={CaptainShow} />
      <Resource name="disputes" list={DisputeList} show={DisputeShow} />
      <Resource name="bookings" list={BookingList} show={BookingShow} />
      <Resource name="orders" list={OrderList} show={OrderShow} />
      <Resource name="payments" list={PaymentList} />
      <Resource name="refunds" list={RefundList} />
      <Resource name="payouts" list={PayoutList} />
      <Resource name="products" list={ProductList} edit={ProductEdit} create={ProductCreate} />
      <Resource name="guides" list={GuideList} edit={GuideEdit} create={GuideCreate} />
      <Resource name="audit" list={AuditList} />
    </Admin>
  );
}
