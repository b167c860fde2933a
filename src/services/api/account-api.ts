import { sendRequest } from '@/services/api/client';
import type {
  Checkout,
  Entitlement,
  PlanOfferId,
  PlanOfferList,
  Session,
  User,
  UserPatch,
  VerifyInput,
  WaitlistEntry,
  WaitlistEntryList,
  WaitlistMode,
} from '@/services/api/types';

export const accountApi = {
  sendSignInEmail: (email: string) => sendRequest('POST', '/auth/email', { data: { email } }),
  verifySignIn: (data: VerifyInput) => sendRequest<Session>('POST', '/auth/verify', { data }),
  deleteSession: () => sendRequest('DELETE', '/auth/session'),
  getUser: () => sendRequest<User>('GET', '/me'),
  updateUser: (data: UserPatch) => sendRequest<User>('PATCH', '/me', { data }),
  deleteUser: () => sendRequest('DELETE', '/me'),
  getEntitlement: () => sendRequest<Entitlement>('GET', '/billing/entitlement'),
  listPlanOffers: () => sendRequest<PlanOfferList>('GET', '/billing/plans'),
  createCheckout: (offerId: PlanOfferId) =>
    sendRequest<Checkout>('POST', '/billing/checkout', { data: { offerId } }),
  listWaitlistEntries: () => sendRequest<WaitlistEntryList>('GET', '/waitlist'),
  joinWaitlist: (mode: WaitlistMode) =>
    sendRequest<WaitlistEntry>('POST', '/waitlist', { data: { mode } }),
};
