import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { SignInGate } from '@/components/app/SignInGate';
import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { DeleteContributionDialog } from '@/components/contributions/DeleteContributionDialog';
import { QueuedContributionCard } from '@/components/contributions/QueuedContributionCard';
import { UploadedContributionCard } from '@/components/contributions/UploadedContributionCard';
import { Banner, IconButton, Screen, StateView } from '@/components/ui';
import { useOwnContributions, type OwnContribution } from '@/hooks/useContributions';

const TITLE = 'My contributions';

function openContributeForm(): void {
  router.push('/contribute');
}

function ContributionList({ userId }: { userId: string }): ReactElement {
  const { query, items } = useOwnContributions(userId);
  const [deletionTarget, setDeletionTarget] = useState<OwnContribution | null>(null);
  const hasOnlyDeviceItems = items !== undefined && query.isLoadingError;

  function renderCard({ item }: { item: OwnContribution }): ReactElement {
    const onDelete = (): void => setDeletionTarget(item);
    return 'userId' in item ? (
      <QueuedContributionCard upload={item} onDelete={onDelete} />
    ) : (
      <UploadedContributionCard contribution={item} onDelete={onDelete} />
    );
  }

  return (
    <Screen
      title={TITLE}
      scrollable={false}
      padded={false}
      headerRight={
        <IconButton variant="plain" icon="add" label="Add a product" onPress={openContributeForm} />
      }
    >
      <PaginatedList<OwnContribution>
        query={query}
        items={items}
        keyExtractor={({ id }) => id}
        renderItem={renderCard}
        header={
          hasOnlyDeviceItems ? (
            <Banner
              icon="cloud-offline-outline"
              title="We can't reach Dulang."
              message="These are the contributions saved on this phone."
            />
          ) : (
            <StaleDataBanner query={query} />
          )
        }
        empty={
          <StateView
            illustration="camera"
            tint="peach"
            title="No contributions yet"
            message="Photograph a product that we don't know, and help the next shopper."
            action={{ label: 'Contribute photos', onPress: openContributeForm }}
          />
        }
      />
      {deletionTarget && (
        <DeleteContributionDialog
          userId={userId}
          contributionId={deletionTarget.id}
          isUploaded={deletionTarget.state === 'uploaded'}
          onClose={() => setDeletionTarget(null)}
        />
      )}
    </Screen>
  );
}

export default function ContributionsRoute(): ReactElement {
  return (
    <SignInGate title={TITLE} message="Follow the product photos that you have sent.">
      {(user) => <ContributionList userId={user.id} />}
    </SignInGate>
  );
}
