import { hasRole } from '@fieldvouch/domain';
import type { Certificate } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline, useServiceContext } from '@/hooks/useSession';
import { shareCertificatePdf } from '@/services/certificates/shareCertificate';
import { formatDateTime } from '@/services/dateFormats';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';
import { PortalLinkControls } from './PortalLinkControls';

export function CertificateCard({ certificate }: { certificate: Certificate }): ReactNode {
  const context = useServiceContext();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const sharePdf = useCommand(() => shareCertificatePdf(context, certificate));

  return (
    <Card title="Certificate">
      <Text variant="strong" selectable>
        {certificate.number}
      </Text>
      <IconText icon="ribbon-outline">Published {formatDateTime(certificate.publishedAt)}</IconText>
      {!isOnline && <IconText icon="cloud-offline-outline">Connect to share</IconText>}
      <ErrorBanner message={sharePdf.errorMessage} />
      <Button
        variant="secondary"
        label="Share PDF"
        icon="document-text-outline"
        isDisabled={!isOnline}
        isPending={sharePdf.isPending}
        onPress={() => sharePdf.run()}
      />
      {hasRole(user, 'supervisor') && <PortalLinkControls certificate={certificate} />}
    </Card>
  );
}
