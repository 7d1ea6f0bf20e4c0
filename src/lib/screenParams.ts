import type { ChecklistPart } from '@eight-bells/contract/checklist/checklist';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** What a search already knows about the trip. */
export interface RequestPrefill {
  date?: string;
  guests?: number;
  serviceType?: ServiceType;
  wheelchair?: boolean;
  /** An earlier request whose wishes and other details are copied. */
  sourceRequestId?: string;
}

export type TabParams = {
  Find: undefined;
  Messages: undefined;
  Bookings: undefined;
  Guides: undefined;
  Store: undefined;

  Inbox: undefined;
  Calendar: undefined;
  Boats: undefined;
  Payouts: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  SignIn: undefined;
  SignUp: undefined;
  PhoneSignIn: undefined;
  PhoneCode: { phone: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  Profile: undefined;
  ProfileName: undefined;
  ProfileEmail: undefined;
  ProfilePhone: undefined;
  ProfilePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Privacy: undefined;
  Terms: undefined;

  BoatDetail: { boatId: string; prefill?: RequestPrefill };
  Shortlist: undefined;

  RequestForm: { boatId: string; prefill?: RequestPrefill };
  ChangeRequest: { requestId: string };
  OtherBoats: { requestId: string };
  OfferForm: { requestId: string };
  CompareOffers: undefined;

  Conversation: { conversationId: string };

  Checkout: { offerId: string };

  BookingDetail: { bookingId: string };
  BookingMeetingPoint: { bookingId: string };
  BookingWhatToBring: { bookingId: string };
  ProposeDate: { bookingId: string };
  CompleteTrip: { bookingId: string };
  CaptainBookings: undefined;

  GuideDetail: { stateCode: string };
  Checklist: { bookingId: string; part?: ChecklistPart };

  ProductDetail: { productId: string };
  Cart: undefined;
  StoreCheckout: undefined;
  OrderConfirmation: { orderId: string };
  Orders: undefined;
  OrderDetail: { orderId: string };

  CaptainOnboarding: undefined;
  CaptainPapers: undefined;
  CaptainStatus: undefined;
  OwnBoat: { boatId: string };
  AddBoat: undefined;
  EditBoat: { boatId: string; section: string };

  PayoutAccount: undefined;

  ReportProblem: { subject: 'booking' | 'order' | 'conversation'; subjectId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation()`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
