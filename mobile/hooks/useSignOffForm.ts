import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { findJobDetails } from '@/database/queries/jobs';
import type { JobDetails } from '@/database/queries/jobs';
import { serialiseJobContent, signOffSchema } from '@/services/jobs/submitJob';
import type { SignOff } from '@/services/jobs/submitJob';
import { useAccount } from './useAccount';
import { useServiceContext } from './useSession';

interface SignOffForm {
  form: UseFormReturn<SignOff, unknown, SignOff>;
  /** The `key` of the signature pad, which must be blank again whenever the job changes. */
  padKey: string;
  /** True when the job changed after the user signed, or while the screen was focused. */
  hasJobChanged: boolean;
  setSignature: (svgPath: string | null) => void;
}

/** Holds the signer's name and a signature that is valid only for the job as it was when drawn. */
export function useSignOffForm(details: JobDetails): SignOffForm {
  const { database } = useServiceContext();
  const { user } = useAccount();
  const jobId = details.job.id;
  const content = serialiseJobContent(details);
  const [reviewedContent, setReviewedContent] = useState(content);
  const form = useForm({
    resolver: zodResolver(signOffSchema),
    defaultValues: { signerName: user.displayName, svgPath: '', signedContent: '' },
  });
  const { getValues, setValue } = form;

  useEffect(() => setValue('svgPath', ''), [content, setValue]);
  useFocusEffect(
    useCallback(() => {
      // Until the user signs, their own edit on another screen needs no warning.
      const storedDetails = findJobDetails(database, jobId);
      if (storedDetails && getValues('signedContent') === '') {
        setReviewedContent(serialiseJobContent(storedDetails));
      }
    }, [database, getValues, jobId]),
  );

  return {
    form,
    padKey: content,
    hasJobChanged: content !== reviewedContent,
    setSignature(svgPath) {
      setReviewedContent(content);
      setValue('signedContent', content);
      setValue('svgPath', svgPath ?? '', { shouldValidate: svgPath !== null });
    },
  };
}
