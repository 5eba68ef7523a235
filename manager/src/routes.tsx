import { Outlet, type RouteObject, ScrollRestoration } from 'react-router';

import { AppShell } from './components/layout/app-shell';
import { GuestRoutes, SignedInRoutes, TeamRoutes } from './components/layout/route-guards';
import { ToastRegion } from './components/ui/toasts';
import { AccountPage } from './pages/account/account-page';
import { ForgotPasswordPage } from './pages/auth/forgot-password-page';
import { JoinTeamPage } from './pages/auth/join-team-page';
import { SignInPage } from './pages/auth/sign-in-page';
import { SignUpPage } from './pages/auth/sign-up-page';
import { ChatPage } from './pages/chat/chat-page';
import { NotFoundPage, RenderError, RenderErrorPage } from './pages/error-pages';
import { FormPage } from './pages/forms/form-page';
import { FormsPage } from './pages/forms/forms-page';
import { IncidentsPage } from './pages/incidents/incidents-page';
import { MarkingPage } from './pages/markings/marking-page';
import { MarkingsPage } from './pages/markings/markings-page';
import { MembersPage } from './pages/members/members-page';
import { OverviewPage } from './pages/overview/overview-page';
import { PhotosPage } from './pages/photos/photos-page';
import { FormPrintPage } from './pages/print/form-print-page';
import { PrintLayout } from './pages/print/print-sheet';
import { WorksitePrintPage } from './pages/print/worksite-print-page';
import { TrackPage } from './pages/tracks/track-page';
import { TracksPage } from './pages/tracks/tracks-page';
import { WaypointPage } from './pages/waypoints/waypoint-page';
import { WaypointsPage } from './pages/waypoints/waypoints-page';
import { WorksitePage } from './pages/worksites/worksite-page';
import { WorksitesPage } from './pages/worksites/worksites-page';

const guestRoutes: RouteObject[] = [
  { path: 'sign-in', Component: SignInPage },
  { path: 'sign-up', Component: SignUpPage },
  { path: 'forgot-password', Component: ForgotPasswordPage },
];

const shellRoutes: RouteObject[] = [
  { index: true, Component: OverviewPage },
  { path: 'worksites', Component: WorksitesPage },
  { path: 'worksites/:worksiteKey', Component: WorksitePage },
  { path: 'forms', Component: FormsPage },
  { path: 'forms/:recordId', Component: FormPage },
  { path: 'waypoints', Component: WaypointsPage },
  { path: 'waypoints/:recordId', Component: WaypointPage },
  { path: 'tracks', Component: TracksPage },
  { path: 'tracks/:recordId', Component: TrackPage },
  { path: 'markings', Component: MarkingsPage },
  { path: 'markings/:recordId', Component: MarkingPage },
  { path: 'photos', Component: PhotosPage },
  { path: 'chat', Component: ChatPage },
  { path: 'members', Component: MembersPage },
  { path: 'incidents', Component: IncidentsPage },
  { path: 'account', Component: AccountPage },
  { path: '*', Component: NotFoundPage },
];

const printRoutes: RouteObject[] = [
  { path: 'forms/:recordId/print', Component: FormPrintPage },
  { path: 'worksites/:worksiteKey/print', Component: WorksitePrintPage },
];

const teamRoutes: RouteObject[] = [
  // The inner boundary keeps the navigation usable when one page fails.
  { Component: AppShell, children: [{ ErrorBoundary: RenderError, children: shellRoutes }] },
  { Component: PrintLayout, children: printRoutes },
];

function RootLayout() {
  return (
    <>
      <Outlet />
      <ToastRegion />
      <ScrollRestoration />
    </>
  );
}

export const routes: RouteObject[] = [
  {
    Component: RootLayout,
    ErrorBoundary: RenderErrorPage,
    children: [
      { Component: GuestRoutes, children: guestRoutes },
      {
        Component: SignedInRoutes,
        children: [
          { path: 'join-team', Component: JoinTeamPage },
          { Component: TeamRoutes, children: teamRoutes },
        ],
      },
    ],
  },
];
