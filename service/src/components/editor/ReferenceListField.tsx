/** Picks several records from a long list. A choice that was not yet added is submitted too. */
import { Plus, X } from 'lucide-react';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/forms/Fields';
import type { FieldProps } from '@/components/forms/Fields';
import { useMessages } from '@/components/layout/LanguageProvider';
import { Button } from '@/components/ui/Button';
import type { SelectOption } from '@/components/ui/Input';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { editorMessages } from './messages';

interface ReferenceListFieldProps extends FieldProps {
  options: SelectOption[];
  defaultValues: string[];
}

export function ReferenceListField({
  options,
  defaultValues,
  ...fieldProps
}: ReferenceListFieldProps): ReactNode {
  const messages = useMessages(editorMessages);
  const { choose } = useMessages(commonMessages);
  const [addedIds, setAddedIds] = useState(defaultValues);
  const [selectedId, setSelectedId] = useState('');

  function addSelected(): void {
    setAddedIds([...addedIds, selectedId]);
    setSelectedId('');
  }

  return (
    <div className="col-span-full min-w-0 space-y-2">
      <SelectField
        {...fieldProps}
        placeholder={choose}
        options={options.filter(({ value }) => !addedIds.includes(value))}
        value={selectedId}
        onChange={(event) => setSelectedId(event.target.value)}
      />
      <div className="flex flex-wrap gap-2 empty:hidden">
        {addedIds.map((id) => {
          const label = options.find(({ value }) => value === id)?.label ?? id;
          return (
            <div
              key={id}
              className="flex max-w-full items-center rounded-xl bg-muted pl-3 text-sm font-medium"
            >
              <input type="hidden" name={fieldProps.name} value={id} />
              <span className="min-w-0 py-1">{label}</span>
              <Button
                variant="ghost"
                size="icon"
                aria-label={messages.removeItem(label)}
                onClick={() => setAddedIds(addedIds.filter((addedId) => addedId !== id))}
              >
                <X />
              </Button>
            </div>
          );
        })}
        {selectedId && (
          <Button variant="outline" onClick={addSelected}>
            <Plus />
            {messages.addItem}
          </Button>
        )}
      </div>
    </div>
  );
}
