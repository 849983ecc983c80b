import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';

const SUGGESTIONS = ['done', 'damage', 'leak', 'noAccess', 'supplies'];

const ACTION_SUGGESTIONS = ['damage', 'leak', 'noAccess'];

/** Common titles, one tap each, for as long as the title is empty. */
export const TitleSuggestions = () => {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useParentForm();
  const hasTitle = useWatch({ control, name: 'title', compute: Boolean });
  const chooseTitle = name => {
    setValue('title', t(`reports.suggestions.${name}`));
    setValue('needsAction', ACTION_SUGGESTIONS.includes(name));
    clearErrors('title');
  };
  if (hasTitle) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8 }}
    >
      {SUGGESTIONS.map(name => (
        <Chip
          key={name}
          title={t(`reports.suggestions.${name}`)}
          onPress={() => chooseTitle(name)}
        />
      ))}
    </ScrollView>
  );
};
