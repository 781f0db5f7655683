import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { useRequest } from '@/hooks/useRequest';

/** A button that is busy while its request runs, and says above itself why one failed. */
export function RequestButton({
  send,
  ...button
}: Omit<ButtonProps, 'onPress'> & { send(): Promise<unknown> }): ReactNode {
  const request = useRequest();
  return (
    <>
      {request.failure && <Notice text={request.failure} />}
      <Button {...button} busy={request.isRunning()} onPress={() => request.run(send)} />
    </>
  );
}
