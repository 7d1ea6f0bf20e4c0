import AccountBalanceOutlined from '@mui/icons-material/AccountBalanceOutlined';
import CreditCard from '@mui/icons-material/CreditCard';
import EventOutlined from '@mui/icons-material/EventOutlined';
import FlagOutlined from '@mui/icons-material/FlagOutlined';
import History from '@mui/icons-material/History';
import InboxOutlined from '@mui/icons-material/InboxOutlined';
import LocalFloristOutlined from '@mui/icons-material/LocalFloristOutlined';
import LocalShippingOutlined from '@mui/icons-material/LocalShippingOutlined';
import MenuBookOutlined from '@mui/icons-material/MenuBookOutlined';
import SailingOutlined from '@mui/icons-material/SailingOutlined';
import Undo from '@mui/icons-material/Undo';
import { Button, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { AppBar, Layout, Menu, ToggleThemeButton, useGetIdentity, useLogout } from 'react-admin';
import { BRAND_SURFACE } from '../ui/theme';
import { Brand } from './Brand';

function ConsoleAppBar() {
  const { identity } = useGetIdentity();
  const logout = useLogout();
  return (
    <AppBar alwaysOn elevation={0} userMenu={false} toolbar={false} sx={BRAND_SURFACE}>
      <Brand />
      <Typography variant="body2" sx={{ display: { xs: 'none', md: 'block' }, mr: 1 }}>
        {identity?.fullName}
      </Typography>
      <ToggleThemeButton />
      <Button color="inherit" onClick={() => logout({}, undefined, false)} sx={{ flexShrink: 0 }}>
        Sign out
      </Button>
    </AppBar>
  );
}

function ConsoleMenu() {
  return (
    <Menu>
      <Menu.DashboardItem primaryText="Waiting" leftIcon={<InboxOutlined />} />
      <Menu.Item to="/captains" primaryText="Captains" leftIcon={<SailingOutlined />} />
      <Menu.Item to="/disputes" primaryText="Disputes" leftIcon={<FlagOutlined />} />
      <Menu.Item to="/bookings" primaryText="Bookings" leftIcon={<EventOutlined />} />
      <Menu.Item to="/orders" primaryText="Orders" leftIcon={<LocalShippingOutlined />} />
      <Menu.Item to="/payments" primaryText="Payments" leftIcon={<CreditCard />} />
      <Menu.Item to="/refunds" primaryText="Refunds" leftIcon={<Undo />} />
      <Menu.Item to="/payouts" primaryText="Payouts" leftIcon={<AccountBalanceOutlined />} />
      <Menu.Item to="/products" primaryText="Products" leftIcon={<LocalFloristOutlined />} />
      <Menu.Item to="/guides" primaryText="Guides" leftIcon={<MenuBookOutlined />} />
      <Menu.Item to="/audit" primaryText="Audit log" leftIcon={<History />} />
    </Menu>
  );
}

const LAYOUT_STYLES = {
  minWidth: 0,
  '& .RaLayout-content': { minWidth: 0, maxWidth: 1280, p: { xs: 2, md: 3 } },
};

export function ConsoleLayout({ children }: { children: ReactNode }) {
  return (
    <Layout appBarAlwaysOn appBar={ConsoleAppBar} menu={ConsoleMenu} sx={LAYOUT_STYLES}>
      {children}
    </Layout>
  );
}
