import {useCommand} from '~/hooks/useCommand';

import {ConfirmDialog} from './ConfirmDialog';

/** A ConfirmDialog that runs `command(payload)`, then calls `onSuccess`. `onError` is that of `useCommand`. */
export const CommandDialog = ({
  command,
  payload,
  onSuccess,
  onError,
  ...dialogProps
}) => {
  const [runCommand, isRunning] = useCommand(command, onError);

  const confirmCommand = async () => {
    if ((await runCommand(payload)).isSuccess) {
      onSuccess?.();
    }
  };

  return (
    <ConfirmDialog
      isLoading={isRunning}
      onConfirm={confirmCommand}
      {...dialogProps}
    />
  );
};
