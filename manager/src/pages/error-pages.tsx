import { Page } from '@manager/components/layout/page';
import { FullPage } from '@manager/components/layout/route-guards';
import { Button, ButtonLink } from '@manager/components/ui/button';
import { EmptyState } from '@manager/components/ui/empty-state';
import { Compass, RotateCw, TriangleAlert } from 'lucide-react';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={Compass}
        title="There is no page at this address"
        message="Check the link, or start from the overview."
        action={<ButtonLink to="/">Go to Overview</ButtonLink>}
      />
    </Page>
  );
}

export function RenderError() {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="This page stopped working"
      message="Your team's records are safe on the server. Reload the page to continue."
      action={
        <Button icon={RotateCw} onClick={() => window.location.reload()}>
          Reload
        </Button>
      }
    />
  );
}

export function RenderErrorPage() {
  return (
    <FullPage>
      <RenderError />
    </FullPage>
  );
}
