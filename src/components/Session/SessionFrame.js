import {View} from 'react-native';

import {Screen} from '~/common/Screen/Screen';

import {styles} from './styles';
import {useSessionLayout} from './useSessionLayout';

/**
 * Arranges a session's parts for the window, without scrolling. `children` are the controls. The banner's slot is
 * always reserved, so a banner moves nothing. `renderInstruction(progress)` receives `progress` when it fits in that row.
 */
export const SessionFrame = ({
  leading,
  trailing,
  banner,
  progress,
  stage,
  renderInstruction,
  children,
}) => {
  'use memo';

  const {isTablet, isWide, hasSideControls, hasBannerInTopBar, handedRow} =
    useSessionLayout();
  return (
    <Screen>
      <View style={[styles.frame, isTablet && styles.tabletFrame]}>
        <View style={styles.topBar}>
          <View
            style={[
              styles.topBarGroup,
              hasSideControls ? styles.narrowGroup : styles.flexible,
            ]}>
            {leading}
          </View>
          {hasBannerInTopBar && (
            <View
              style={[
                styles.bannerSlot,
                isWide ? styles.wideBannerSlot : styles.flexible,
              ]}>
              {banner}
            </View>
          )}
          <View
            style={[
              styles.topBarGroup,
              styles.trailingGroup,
              isWide && styles.flexible,
            ]}>
            {trailing}
          </View>
        </View>
        {!hasBannerInTopBar && (
          <View style={styles.bannerSlot}>{banner ?? progress}</View>
        )}
        <View style={[styles.body, hasSideControls && handedRow]}>
          <View style={styles.body}>
            {stage}
            <View style={styles.instructionSlot}>
              {renderInstruction(isWide && progress)}
            </View>
          </View>
          <View
            style={[styles.controls, hasSideControls && styles.sideControls]}>
            {hasSideControls && (
              <View style={styles.sideProgress}>{progress}</View>
            )}
            {children}
          </View>
        </View>
      </View>
    </Screen>
  );
};
