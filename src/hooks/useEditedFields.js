import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {useState} from 'react';

const pickEditedFields = (values, initialValues) =>
  pickBy(values, (value, name) => !isEqual(value, initialValues?.[name]));

/**
 * Returns `getEditedFields(values)`: the form values that differ from `record` as it was on mount, or all of them if
 * it was null. Saving only those keeps another device's edits. The object at `groupName` is merged field by field.
 */
export const useEditedFields = (record, groupName) => {
  const [initialRecord] = useState(record);

  return values => {
    const fields = pickEditedFields(values, initialRecord);
    const [group, initialGroup, currentGroup] = [
      fields,
      initialRecord,
      record,
    ].map(source => source?.[groupName]);
    return group && initialGroup && currentGroup
      ? {
          ...fields,
          [groupName]: {
            ...currentGroup,
            ...pickEditedFields(group, initialGroup),
          },
        }
      : fields;
  };
};
