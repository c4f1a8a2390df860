import omit from 'lodash/omit';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {Keyboard, Modal} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {ModalToastHost} from '~/common/Toast/ToastProvider';

import {Layer} from './Layer';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const NestedLayersContext = createContext(null);

const RootOverlay = rootLayer => {
  const [nestedLayersById, setNestedLayers] = useState({});
  const layers = Object.entries({root: rootLayer, ...nestedLayersById});
  const [topId, topLayer] = layers.at(-1);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topLayer.label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={topLayer.onClose}>
      <NestedLayersContext value={setNestedLayers}>
        {layers.map(([id, layer]) => (
          <Layer key={id} isCovered={id !== topId} {...layer} />
        ))}
      </NestedLayersContext>
      <ModalToastHost />
    </Modal>
  );
};

const NestedOverlay = layer => {
  const setNestedLayers = useContext(NestedLayersContext);
  const id = useId();

  useLayoutEffect(() => {
    setNestedLayers(layers => ({...layers, [id]: layer}));
  }, [id, layer, setNestedLayers]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setNestedLayers(layers => omit(layers, id));
  }, [id, setNestedLayers]);

  return null;
};

/**
 * The modal under dialogs and sheets, shown while mounted. Takes `label` and Layer's props, and Android's back
 * button calls `onClose`. Render a second Overlay inside the first, never beside it. It then becomes a layer of the
 * same native modal, since iOS leaves a modal on screen when it unmounts together with one that it presents.
 */
export const Overlay = props =>
  useContext(NestedLayersContext) ? (
    <NestedOverlay {...props} />
  ) : (
    <RootOverlay {...props} />
  );
