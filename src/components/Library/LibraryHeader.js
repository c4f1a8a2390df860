import {View} from 'react-native';

import {ChipGroup} from '~/common/Chip/ChipGroup';
import {SearchField} from '~/common/Field/SearchField';
import {ScreenHeader} from '~/common/Screen/ScreenHeader';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {getLibraryDomains, LIBRARY_LEVELS} from '~/services/library';

import {styles} from './styles';

const LEVEL_OPTIONS = [
  {value: null, label: t('library.anyLevel')},
  ...LIBRARY_LEVELS.map(value => ({
    value,
    label: t(`library.levels.${value}`),
  })),
];

const FilterRow = props => (
  <View style={styles.filterRow}>
    <ChipGroup isScrollable inset={useLayout().gutter} {...props} />
  </View>
);

export const LevelFilter = ({level, onChange}) => {
  'use memo';
  return (
    <FilterRow
      label={t('library.level')}
      options={LEVEL_OPTIONS}
      value={level}
      onChange={value => onChange({level: value})}
    />
  );
};

/** The title, the search field and the domain filter. `onChange` receives the changed part of `filters`. */
export const LibraryHeader = ({filters, resultCount, onChange, onBack}) => {
  'use memo';

  const {isTablet} = useLayout();
  const searchField = (
    <SearchField
      label={t('library.search')}
      value={filters.query}
      style={isTablet ? styles.tabletSearch : styles.phoneSearch}
      onChange={query => onChange({query})}
    />
  );
  return (
    <>
      <ScreenHeader
        title={t('library.title')}
        subtitle={t('library.skillCount', {count: resultCount})}
        onBack={onBack}>
        {isTablet && searchField}
      </ScreenHeader>
      {!isTablet && searchField}
      <FilterRow
        label={t('library.domain')}
        options={[
          {value: null, label: t('common.all')},
          ...getLibraryDomains().map(value => ({value, label: value})),
        ]}
        value={filters.domain}
        onChange={domain => onChange({domain})}
      />
    </>
  );
};
