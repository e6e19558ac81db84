import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { InputField } from '../../components/InputField';
import { GroupError } from '../../domain/group';
import { MAX_GROUP_NAME_LENGTH } from '../../domain/limits';
import type { Database } from '../../services/database';
import { countCodePoints } from '../../utils/codePoints';
import { useLibraryMutation } from '../library/useLibraryMutation';
import { getWriteErrorNotice } from '../library/writeErrorNotice';
import { QuotaRefusalCallout } from '../upgrade/QuotaRefusalCallout';

const NAME_ERROR_MESSAGES = {
  EmptyName: 'Enter a name for the group.',
  NameTooLong: `Use ${MAX_GROUP_NAME_LENGTH} characters or fewer.`,
  DuplicateName: 'You already have a group with this name.',
};

function ErrorCallout({ error }: { error: Error }) {
  if (!(error instanceof GroupError)) {
    return <Callout {...getWriteErrorNotice(error)} />;
  }
  if (error.kind === 'QuotaFull') {
    return <QuotaRefusalCallout quotaName="groups" />;
  }
  return <Callout tone="error" icon={CircleAlert} title={NAME_ERROR_MESSAGES[error.kind]} />;
}

interface GroupNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  saveName: (database: Database, name: string) => Promise<unknown>;
}

/** The form for creating or renaming a group. A refusal keeps the typed name. */
export function GroupNameSheet({
  title,
  submitLabel,
  initialName = '',
  saveName,
}: GroupNameSheetProps) {
  const navigation = useNavigation();
  const [name, setName] = useState(initialName);
  const mutation = useLibraryMutation(({ database }) => saveName(database, name), {
    hasInlineError: true,
  });

  function handleError(error: Error) {
    if (error instanceof GroupError && error.kind === 'QuotaFull') {
      navigation.navigate('Upgrade', { fullQuota: 'groups' });
    }
  }

  function submitName() {
    if (!mutation.isPending) {
      mutation.mutate(undefined, { onSuccess: () => navigation.goBack(), onError: handleError });
    }
  }

  return (
    <BottomSheet
      title={title}
      subtitle={`${countCodePoints(name.trim())} / ${MAX_GROUP_NAME_LENGTH} characters`}
      footer={<Button label={submitLabel} isBusy={mutation.isPending} onPress={submitName} />}
    >
      <InputField
        label="Group name"
        placeholder="Group name"
        icon={Folder}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={name}
        hasError={mutation.error instanceof GroupError && mutation.error.kind !== 'QuotaFull'}
        onChangeText={text => {
          setName(text);
          mutation.reset();
        }}
        onSubmitEditing={submitName}
      />
      {mutation.error && <ErrorCallout error={mutation.error} />}
    </BottomSheet>
  );
}
