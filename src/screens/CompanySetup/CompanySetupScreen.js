import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, Notice, Text } from '../../components/common';
import { FormScreen, useFormSubmit } from '../../components/forms';
import { useSignOut } from '../../features/auth/useSignOut';
import { useCompany } from '../../features/company/companyHooks';
import { saveSetupStep } from '../../features/company/companyThunks';
import { buildCompanyFields, COMPANY_SECTIONS } from '../Settings/sections';
import { SetupProgress } from './components/SetupProgress';
import { SETUP_STEPS } from './setupSteps';

/** One step of Company Setup. Each step is saved on its own, so closing the app keeps the earlier ones. */
export const CompanySetupScreen = ({ navigation, route }) => {
  const stepIndex = route.params?.stepIndex ?? 0;
  const step = SETUP_STEPS[stepIndex];
  const section = COMPANY_SECTIONS[step.section];
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;

  const dispatch = useDispatch();
  const company = useCompany();
  const confirmSignOut = useSignOut();
  const [isFinished, setIsFinished] = useState(false);
  const [defaultValues] = useState(() => ({
    ...section.toFormValues(company),
    ...section.suggestFormValues?.(company),
  }));
  const form = useForm({ defaultValues });

  // Runs after the render in which the saved form has released its unsaved-changes guard.
  useEffect(() => {
    if (isFinished) {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    }
  }, [isFinished, navigation]);

  const saveStep = async values => {
    await dispatch(saveSetupStep(buildCompanyFields(section, values, company)));
    form.reset(values);
  };

  const continueSetup = async values => {
    await saveStep(values);
    navigation.push('CompanySetup', { stepIndex: stepIndex + 1 });
  };

  const finishSetup = async values => {
    await saveStep(values);
    setIsFinished(true);
  };

  const earlyFinish = useFormSubmit(form, finishSetup);

  return (
    <FormScreen
      form={form}
      title={step.title}
      subtitle={`Step ${stepIndex + 1} of ${SETUP_STEPS.length}`}
      submitLabel={isLastStep ? 'Finish' : 'Continue'}
      onSubmit={isLastStep ? finishSetup : continueSetup}
      banner={<SetupProgress progress={(stepIndex + 1) / SETUP_STEPS.length} />}
      actions={
        company.isSetupComplete ? (
          !isLastStep && (
            <Button
              title="Finish later"
              variant="accentText"
              size="small"
              onPress={earlyFinish.submit}
            />
          )
        ) : (
          <Button
            title="Sign out"
            variant="accentText"
            size="small"
            onPress={confirmSignOut}
          />
        )
      }
    >
      {earlyFinish.submitError && (
        <Notice tone="danger" message={earlyFinish.submitError} />
      )}
      <Text color="textSecondary">{step.introduction}</Text>
      <section.Fields />
      {step.Footer && <step.Footer />}
    </FormScreen>
  );
};
