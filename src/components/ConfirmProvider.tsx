import React, { createContext, useCallback, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to false on Cancel, on Back and on a tap outside. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface PendingQuestion extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm>(async () => false);

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

interface ConfirmProviderProps {
  children: React.ReactNode;
}

export function ConfirmProvider({
  children,
}: ConfirmProviderProps): React.JSX.Element {
  const [question, setQuestion] = useState<PendingQuestion | null>(null);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setQuestion({ ...options, resolve })),
    [],
  );

  function handleAnswer(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <ModalLayer label={question.title} onClose={() => handleAnswer(false)}>
          <Card
            testID="confirm-dialog"
            className="m-auto max-h-[80%] w-[86%] max-w-sm"
          >
            <ScrollView contentContainerClassName="gap-3 px-6 pt-6">
              <AppText role="heading" variant="heading">
                {question.title}
              </AppText>
              <AppText color="muted">{question.message}</AppText>
            </ScrollView>
            <View className="flex-row flex-wrap justify-end p-3">
              <Button
                variant="muted"
                size="small"
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => handleAnswer(false)}
              />
              <Button
                variant={question.isDestructive ? 'danger' : 'text'}
                size="small"
                label={question.confirmLabel}
                onPress={() => handleAnswer(true)}
              />
            </View>
          </Card>
        </ModalLayer>
      )}
    </ConfirmContext>
  );
}
