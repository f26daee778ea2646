import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { auth } from '@/lib/firebase/app';

export function useSignIn(): UseMutationResult<unknown, Error, { email: string; password: string }> {
  return useMutation({
    mutationFn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
  });
}
