import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import {useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {PendingHistory} from '~/common/EmptyState/PendingHistory';
import {Text} from '~/common/Text/Text';
import {ChildTabScreen} from '~/components/ChildHome/ChildTabScreen';
import {ExportDialog} from '~/components/Export/ExportDialog';
import {useChild} from '~/hooks/useChild';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {TABS} from '~/navigation/routes';
import {selectGraphSource} from '~/store/graphs/graphsSelectors';
import {tones} from '~/theme';

import {GraphPanel} from './GraphPanel';
import {SavedGraphs} from './SavedGraphs';
import {styles} from './styles';
import {useGraphEditor} from './useGraphEditor';

const TITLE = t('childHome.tabs.Graphs');

const GraphWorkspace = ({source}) => {
  const {isTablet, gutter} = useLayout();
  const editor = useGraphEditor(source.child);
  const scrollRef = useRef(null);
  const [isExporting, setIsExporting] = useState(false);
  const actionStyle = !isTablet && styles.action;

  const openSavedGraph = savedConfig => {
    editor.openConfig(savedConfig);
    scrollRef.current.scrollTo({y: 0, animated: false});
  };

  return (
    <ChildTabScreen
      title={TITLE}
      actions={
        <>
          <Button
            icon={isTablet ? Share : undefined}
            label={t('dataExport.title')}
            style={actionStyle}
            onPress={() => setIsExporting(true)}
          />
          <Button
            variant="primary"
            icon={BookmarkPlus}
            label={t('graphs.save')}
            style={actionStyle}
            onPress={editor.saveAsNew}
          />
        </>
      }>
      <ScrollView
        ref={scrollRef}
        // Touches in the dialogs below bubble here, where the default would only dismiss the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingHorizontal: gutter}]}>
        <GraphPanel
          config={editor.config}
          source={source}
          onChange={editor.changeConfig}
        />
        {editor.hasUnsavedChanges && (
          <View style={styles.changedBar}>
            <Text
              variant="label"
              color={tones.amber.text}
              style={styles.changedText}>
              {t('graphs.changedNotice')}
            </Text>
            <Button
              label={t('graphs.saveChanges')}
              onPress={editor.saveChanges}
            />
          </View>
        )}
        <SavedGraphs
          configs={editor.savedConfigs}
          source={source}
          selectedId={editor.openedId}
          onOpen={openSavedGraph}
        />
      </ScrollView>
      {isExporting && (
        <ExportDialog
          source={source}
          initialRange={editor.config.range}
          onClose={() => setIsExporting(false)}
        />
      )}
    </ChildTabScreen>
  );
};

export const Graphs = ({navigation}) => {
  const child = useChild();
  const source = useSelector(state => selectGraphSource(state, child.id));

  if (!source) {
    return (
      <ChildTabScreen title={TITLE}>
        <PendingHistory />
      </ChildTabScreen>
    );
  }
  if (source.aggregates.length === 0) {
    return (
      <ChildTabScreen title={TITLE}>
        <EmptyState
          icon={ChartLine}
          title={t('graphs.emptyTitle')}
          message={t('graphs.emptyMessage', {name: child.firstName})}>
          <Button
            variant="primary"
            label={t('graphs.startSession')}
            onPress={() => navigation.navigate(TABS.session)}
          />
        </EmptyState>
      </ChildTabScreen>
    );
  }
  return <GraphWorkspace source={source} />;
};
