import { useMessagePolling } from '@manager/api/messages';
import { useSnapshotPolling } from '@manager/api/snapshot';
import { useEffect, useRef } from 'react';
import { Outlet, useLocation } from 'react-router';

import { Sidebar } from './sidebar';
import { ConnectionBanner, IncidentBanners } from './status-banners';

export function AppShell() {
  useSnapshotPolling();
  useMessagePolling();
  const { pathname } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  const focusedPathnameRef = useRef(pathname);

  // Client-side navigation leaves the focus on the old link; the keyboard continues in the page.
  useEffect(() => {
    if (focusedPathnameRef.current !== pathname) mainRef.current?.focus({ preventScroll: true });
    focusedPathnameRef.current = pathname;
  }, [pathname]);

  return (
    <div className="flex min-h-dvh flex-col md:flex-row">
      <a
        href="#main"
        className="fixed start-2 top-2 z-50 -translate-y-20 rounded-lg bg-surface px-4 py-3 font-semibold focus:translate-y-0"
      >
        Skip to content
      </a>
      <Sidebar />
      <div className="flex min-w-0 flex-1 flex-col">
        <header className="sticky top-0 z-30">
          <ConnectionBanner />
          <IncidentBanners />
        </header>
        <main
          id="main"
          ref={mainRef}
          tabIndex={-1}
          className="flex flex-1 flex-col gap-4 p-4 focus-visible:outline-none md:p-6"
        >
          <Outlet />
        </main>
      </div>
    </div>
  );
}
