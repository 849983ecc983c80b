import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';

const SUGGESTIONS = ['done', 'damage', 'leak', 'noAccess', 'supplies'];

/** Common titles, one tap each, for as long as the title is empty. */
export const TitleSuggestions = () => {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useParentForm();
  const hasTitle = useWatch({ control, name: 'title', compute: Boolean });
  const chooseTitle = title => {
    setValue('title', title);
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
      {SUGGESTIONS.map(name => t(`reports.suggestions.${name}`)).map(title => (
        <Chip key={title} title={title} onPress={() => chooseTitle(title)} />
      ))}
    </ScrollView>
  );
};
