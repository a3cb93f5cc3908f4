import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { CONSENT_VERSION } from '@tich/domain/biometrics';
import { consentGiverSchema } from '@tich/domain/schemas/biometric';

const formSchema = z.discriminatedUnion('role', [
  z.looseObject({ role: z.literal('guardian'), guardianName: consentGiverSchema.shape.fullName }),
  z.looseObject({ role: z.enum(['member', 'user']) }),
]);

/** The form of `ConsentStep`. It calls `onConsent({ cardId, consent })`, as `enrollBiometric` takes them. */
export function useConsentForm({ cards, memberName }, onConsent) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      cardId: cards[0]?.id ?? null,
      role: memberName ? 'guardian' : 'user',
      guardianName: '',
      hasConsented: false,
    },
  });
  const values = useWatch({ control });

  const submit = handleSubmit(({ cardId, role, guardianName }) => {
    const giver = memberName && { role, fullName: role === 'guardian' ? guardianName : memberName };
    onConsent({ cardId, consent: { version: CONSENT_VERSION, giver } });
  });

  return { control, values, submit, hasTypedText: Boolean(values.guardianName) };
}
