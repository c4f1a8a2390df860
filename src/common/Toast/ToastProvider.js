import {createContext, useContext, useEffect, useState} from 'react';

import {clearToast, resumeToast} from '~/utils/toast';

import {ToastHost} from './ToastHost';

const ModalCountContext = createContext(null);

/**
 * Hosts toasts while no modal covers the app, and resumes one that a closing modal took with it.
 * Only one host is mounted at a time, because the library sends a toast to whichever rendered last.
 */
export const ToastProvider = ({children}) => {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;

  useEffect(() => {
    if (isCovered) {
      return undefined;
    }
    resumeToast();
    return clearToast;
  }, [isCovered]);

  return (
    <ModalCountContext value={setModalCount}>
      {children}
      {!isCovered && <ToastHost />}
    </ModalCountContext>
  );
};

/** Hosts toasts inside a native modal, in place of the ToastProvider's host. */
export const ModalToastHost = () => {
  const setModalCount = useContext(ModalCountContext);

  useEffect(() => {
    setModalCount?.(count => count + 1);
    return () => setModalCount?.(count => count - 1);
  }, [setModalCount]);

  return <ToastHost />;
};
