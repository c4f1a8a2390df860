import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {Keyboard, View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {TabScreen} from '~/common/Screen/TabScreen';
import {useLayout} from '~/hooks/useLayout';
import {useProgram} from '~/hooks/useProgram';
import {t} from '~/localization';
import {searchLibrary} from '~/services/library';

import {LibraryGrid} from './LibraryGrid';
import {LevelFilter, LibraryHeader} from './LibraryHeader';
import {PreviewPane, PreviewSheet} from './SkillPreview';
import {styles} from './styles';
import {useLibraryIndexing} from './useLibraryIndexing';

const NO_FILTERS = {query: '', domain: null, level: null};

export const Library = ({navigation}) => {
  'use memo';

  const {hasTwoPanes} = useLayout();
  const program = useProgram();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedId, setSelectedId] = useState(null);
  const appliedFilters = useDeferredValue(filters);
  const results = useMemo(
    () => searchLibrary(appliedFilters),
    [appliedFilters],
  );
  const copyIdsByLibraryId = useMemo(
    () => new Map(program.map(({skill}) => [skill.sourceLibraryId, skill.id])),
    [program],
  );

  useLibraryIndexing();

  const selectSkill = useCallback(id => {
    Keyboard.dismiss();
    setSelectedId(id);
  }, []);
  const changeFilters = changes => {
    setSelectedId(null);
    setFilters(previousFilters => ({...previousFilters, ...changes}));
  };

  const selectedResult = results.find(({skill}) => skill.id === selectedId);
  const previewSkill = (selectedResult ?? (hasTwoPanes ? results[0] : null))
    ?.skill;
  const Preview = hasTwoPanes ? PreviewPane : PreviewSheet;

  return (
    <TabScreen>
      <LibraryHeader
        filters={filters}
        resultCount={results.length}
        onChange={changeFilters}
        onBack={() => navigation.goBack()}
      />
      <View style={styles.panes}>
        <View style={styles.results}>
          <LevelFilter level={filters.level} onChange={changeFilters} />
          {results.length === 0 ? (
            <EmptyState
              icon={SearchX}
              title={t('library.noResultsTitle')}
              message={t('library.noResultsMessage')}>
              <Button
                label={t('library.showAll')}
                onPress={() => changeFilters(NO_FILTERS)}
              />
            </EmptyState>
          ) : (
            // A new key scrolls to the top and renders one screen of tiles first, not the list's whole window.
            <LibraryGrid
              key={JSON.stringify(appliedFilters)}
              results={results}
              copyIdsByLibraryId={copyIdsByLibraryId}
              selectedId={previewSkill?.id}
              onSelect={selectSkill}
            />
          )}
        </View>
        {previewSkill && (
          <Preview
            key={previewSkill.id}
            skill={previewSkill}
            copyId={copyIdsByLibraryId.get(previewSkill.id)}
            onClose={() => setSelectedId(null)}
          />
        )}
      </View>
    </TabScreen>
  );
};
