import { codeRequestSchema, signInSchema } from "@fencerow/core/api/account";
import { SIGN_IN_CODE } from "@fencerow/core/api/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { TextField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { toast } from "../../components/toast";
import { useClient } from "../../hooks/useServices";
import { refusalOf } from "../../services/failures";
import { EntranceForm } from "./EntranceForm";
import { EntranceFrame } from "./EntranceFrame";

const EmailStep = ({
  lastEmail,
  onSent,
}: {
  lastEmail: string;
  onSent: (email: string) => void;
}): ReactElement => {
  const client = useClient();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: lastEmail },
  });
  return (
    <EntranceForm
      title="Sign in"
      intro="We'll email you a six-digit code. If you're new, this makes your account."
      form={form}
      submitLabel="Send code"
      onSubmit={({ email }) =>
        client.requestCode(email).then(() => onSent(email))
      }
    >
      {(submit) => (
        <TextField
          control={form.control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      )}
    </EntranceForm>
  );
};

const CodeStep = ({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}): ReactElement => {
  const client = useClient();
  const [resending, setResending] = useState(false);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, code: "" },
  });

  const resend = async (): Promise<void> => {
    setResending(true);
    try {
      await client.requestCode(email);
      form.reset();
      toast("A new code is on its way");
    } catch (error) {
      form.setError("root", { message: refusalOf(error).message });
    }
    setResending(false);
  };

  return (
    <>
      <EntranceForm
        title="Check your email"
        intro={`We sent a code to ${email}. It works for ${SIGN_IN_CODE.minutes} minutes.`}
        form={form}
        submitLabel="Sign in"
        onSubmit={({ code }) => client.signIn(email, code)}
        back={{ label: "Use another address", onPress: onBack }}
      >
        {(submit) => (
          <TextField
            control={form.control}
            name="code"
            label="Code"
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        )}
      </EntranceForm>
      <ActionButton
        look="text"
        label="Send a new code"
        busy={resending}
        onPress={resend}
      />
    </>
  );
};

export const SignInScreen = ({
  accessEnded,
}: {
  accessEnded: boolean;
}): ReactElement => {
  const [{ email, sent }, setStep] = useState({ email: "", sent: false });
  return (
    <EntranceFrame>
      {accessEnded && (
        <Notice tone="watch">
          You were signed out. Any unsent work is kept, and goes out when you
          sign in with the same address.
        </Notice>
      )}
      {sent ? (
        <CodeStep
          email={email}
          onBack={() => setStep({ email, sent: false })}
        />
      ) : (
        <EmailStep
          lastEmail={email}
          onSent={(to) => setStep({ email: to, sent: true })}
        />
      )}
    </EntranceFrame>
  );
};
