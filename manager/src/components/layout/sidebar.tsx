import { isAwaitingDecision, useMembers } from '@manager/api/members';
import { useSignOutAction } from '@manager/hooks/use-sign-out-action';
import { useTeam } from '@manager/hooks/use-team';
import { setTheme, useTheme } from '@manager/hooks/use-theme';
import { useUnreadMessageCount } from '@manager/hooks/use-unread-messages';
import { clsx } from 'clsx';
import {
  Building2,
  ClipboardList,
  History,
  Image,
  LayoutDashboard,
  LogOut,
  type LucideIcon,
  MapPin,
  MessageSquare,
  Moon,
  Route,
  SprayCan,
  Sun,
  UserRound,
  Users,
} from 'lucide-react';
import { useEffect, useRef } from 'react';
import { NavLink, useLocation } from 'react-router';

import { Logo } from './logo';

// A row on a phone, a rail of icons with small labels on a tablet, a full sidebar on a desktop.
const itemClasses = clsx(
  'relative flex min-h-11 min-w-14 shrink-0 flex-col items-center justify-center gap-0.5 rounded-lg px-2 py-1.5',
  'text-[0.6875rem] font-medium leading-4 hover:bg-banner-inset',
  'focus-visible:-outline-offset-2 focus-visible:outline-on-banner-accent',
  'md:px-0 xl:flex-row xl:justify-start xl:gap-3 xl:px-3 xl:text-label',
);

interface NavigationItemProps {
  path: string;
  icon: LucideIcon;
  label: string;
  count?: number;
  /** What `count` counts, for screen readers. */
  countLabel?: string;
}

function NavigationItem({ path, icon: Icon, label, count, countLabel }: NavigationItemProps) {
  const { buildPath } = useTeam();
  return (
    <NavLink
      to={buildPath(path)}
      end={path === '/'}
      className={({ isActive }) =>
        clsx(itemClasses, isActive && 'bg-banner-inset font-semibold text-on-banner-accent')
      }
    >
      <Icon size={20} className="shrink-0" />
      <span className="max-w-full truncate">{label}</span>
      {count ? (
        <span className="absolute end-0 top-0.5 min-w-5 rounded-full bg-danger-fill px-1.5 text-center font-bold text-[0.6875rem] leading-5 text-on-accent md:end-1.5 xl:static xl:ms-auto">
          {count}
          <span className="sr-only"> {countLabel}</span>
        </span>
      ) : null}
    </NavLink>
  );
}

export function Sidebar() {
  const { isAdmin } = useTeam();
  const members = useMembers();
  const unreadCount = useUnreadMessageCount();
  const signOut = useSignOutAction();
  const isDark = useTheme() === 'dark';
  const ThemeIcon = isDark ? Sun : Moon;
  const navigationRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();

  // On a phone the row is wider than the screen. `scrollIntoView` would scroll the page too.
  useEffect(() => {
    const navigation = navigationRef.current;
    const currentLink = navigation?.querySelector<HTMLElement>('[aria-current=page]');
    if (!navigation || !currentLink) return;
    const { offsetLeft, offsetWidth } = currentLink;
    navigation.scrollTo({ left: offsetLeft + (offsetWidth - navigation.clientWidth) / 2 });
  }, [pathname]);

  return (
    <nav
      ref={navigationRef}
      aria-label="Main"
      className="flex shrink-0 gap-0.5 overflow-auto bg-banner p-2 text-on-banner dark:border-e md:sticky md:top-0 md:h-dvh md:w-[5.5rem] md:flex-col xl:w-56 xl:p-3"
    >
      <div className="flex shrink-0 items-center justify-center px-2 md:pb-4 md:pt-3 xl:justify-start">
        <Logo nameClassName="sr-only xl:not-sr-only" />
      </div>
      <NavigationItem path="/" icon={LayoutDashboard} label="Overview" />
      <NavigationItem path="/worksites" icon={Building2} label="Worksites" />
      <NavigationItem path="/forms" icon={ClipboardList} label="Forms" />
      <NavigationItem path="/waypoints" icon={MapPin} label="Waypoints" />
      <NavigationItem path="/tracks" icon={Route} label="Tracks" />
      <NavigationItem path="/markings" icon={SprayCan} label="Markings" />
      <NavigationItem path="/photos" icon={Image} label="Photos" />
      <NavigationItem
        path="/chat"
        icon={MessageSquare}
        label="Chat"
        count={unreadCount}
        countLabel="unread"
      />
      <NavigationItem
        path="/members"
        icon={Users}
        label="Members"
        count={isAdmin ? members.data?.filter(isAwaitingDecision).length : 0}
        countLabel="waiting"
      />
      <hr className="mb-1.5 mt-auto hidden border-banner-inset md:block" />
      <NavigationItem path="/incidents" icon={History} label="Incidents" />
      <NavigationItem path="/account" icon={UserRound} label="Account" />
      <button
        type="button"
        className={itemClasses}
        onClick={() => setTheme(isDark ? 'light' : 'dark')}
      >
        <ThemeIcon size={20} />
        <span className="whitespace-nowrap">{isDark ? 'Light theme' : 'Dark theme'}</span>
      </button>
      <button type="button" className={itemClasses} onClick={signOut}>
        <LogOut size={20} />
        <span className="whitespace-nowrap">Sign out</span>
      </button>
    </nav>
  );
}
