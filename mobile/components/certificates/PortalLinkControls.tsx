import type { Certificate, PortalLink } from '@fieldvouch/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useIsOnline, useServiceContext } from '@/hooks/useSession';
import { replacePortalLink, sharePortalLink } from '@/services/certificates/shareCertificate';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function PortalLinkControls({ certificate }: { certificate: Certificate }): ReactNode {
  const context = useServiceContext();
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const [newLink, setNewLink] = useState<PortalLink | null>(null);

  function confirmFormerCustomer({ customerName, siteCustomerName }: PortalLink): Promise<boolean> {
    return adapters.requestConfirmation({
      title: "This site's customer has changed",
      message: `This link shows all certificates for ${customerName}. For the link of ${siteCustomerName}, open a job published since the change.`,
      confirmLabel: 'Share anyway',
    });
  }

  const shareLink = useCommand(() => sharePortalLink(context, certificate, confirmFormerCustomer));
  const replaceLink = useCommand(async () => {
    const isConfirmed = await adapters.requestConfirmation({
      title: 'Replace the portal link?',
      message:
        "The customer's current link stops working for everyone who has it. You will need to send them the new one.",
      confirmLabel: 'Replace link',
      isDestructive: true,
    });
    if (isConfirmed) setNewLink(await replacePortalLink(context, certificate));
  });

  return (
    <>
      <ErrorBanner message={shareLink.errorMessage} />
      <Button
        variant="secondary"
        label="Share portal link"
        icon="link-outline"
        isDisabled={!isOnline || replaceLink.isPending}
        isPending={shareLink.isPending}
        onPress={() => shareLink.run()}
      />
      <Text variant="secondary">
        Anyone with the link can read all of this customer’s certificates.
      </Text>
      <ErrorBanner message={replaceLink.errorMessage} />
      {newLink && !replaceLink.errorMessage && (
        <Banner
          tone="pass"
          message={`The old link no longer works. Share the new one with ${newLink.customerName}.`}
        />
      )}
      <Button
        variant="plain"
        label="Replace portal link"
        icon="refresh-outline"
        isDisabled={!isOnline}
        isPending={replaceLink.isPending}
        onPress={() => replaceLink.run()}
      />
    </>
  );
}
