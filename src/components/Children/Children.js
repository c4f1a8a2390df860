import Plus from 'lucide-react-native/icons/plus';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {CardFan} from '~/common/EmptyState/CardFan';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {Screen} from '~/common/Screen/Screen';
import {ScreenHeader} from '~/common/Screen/ScreenHeader';
import {InterruptedSessionPrompt} from '~/components/Session/InterruptedSessionDialog';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {selectChildren} from '~/store/records/recordsSelectors';
import {
  selectHasPulled,
  selectSyncFailureReason,
} from '~/store/sync/syncSelectors';
import {spacing} from '~/theme';

import {AppBar} from './AppBar';
import {ChildTile} from './ChildTile';
import {DownloadNotice} from './DownloadNotice';
import {FirstDownload} from './FirstDownload';
import {styles} from './styles';

const MIN_TILE_WIDTH = 340;
const EDGES = ['right', 'bottom', 'left'];

export const Children = ({navigation}) => {
  const {width, gutter} = useLayout();
  const children = useSelector(selectChildren);
  const hasPulled = useSelector(selectHasPulled);
  const failureReason = useSelector(selectSyncFailureReason);
  const isAwaitingChildren =
    children.length === 0 && !hasPulled && !failureReason;
  const columnCount = Math.max(1, Math.floor(width / MIN_TILE_WIDTH));
  const addButton = (
    <Button
      variant="primary"
      icon={Plus}
      label={t('children.add')}
      onPress={() => navigation.navigate(ROUTES.childForm)}
    />
  );

  return (
    <>
      <AppBar />
      <Screen edges={EDGES}>
        <ScreenHeader
          title={t('children.title')}
          subtitle={children.length > 0 ? t('children.subtitle') : undefined}>
          {children.length > 0 && addButton}
        </ScreenHeader>
        {!hasPulled && !isAwaitingChildren && <DownloadNotice />}
        {isAwaitingChildren && <FirstDownload />}
        {!isAwaitingChildren && children.length === 0 && (
          <EmptyState
            illustration={<CardFan />}
            title={t('children.emptyTitle')}
            message={t('children.emptyMessage')}>
            {addButton}
          </EmptyState>
        )}
        {children.length > 0 && (
          <ScrollView
            contentContainerStyle={[
              styles.grid,
              {paddingHorizontal: gutter - spacing.sm},
            ]}>
            {children.map(child => (
              <View
                key={child.id}
                style={[styles.cell, {width: `${100 / columnCount}%`}]}>
                <ChildTile
                  child={child}
                  onOpen={() =>
                    navigation.navigate(ROUTES.childHome, {childId: child.id})
                  }
                  onEdit={() =>
                    navigation.navigate(ROUTES.childForm, {childId: child.id})
                  }
                />
              </View>
            ))}
          </ScrollView>
        )}
      </Screen>
      <InterruptedSessionPrompt />
    </>
  );
};
