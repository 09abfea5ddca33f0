import { useAppDispatch } from "@/hooks/use-store";
import { successToastShown } from "@/lib/store/toast-slice";

export function useSuccessToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  return (message) => dispatch(successToastShown(message));
}
