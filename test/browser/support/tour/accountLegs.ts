import {
  back,
  button,
  cancel,
  type Leg,
  radio,
  type Step,
  stop,
  tab,
  type,
} from "./stops";

const NEWCOMER = "newcomer@example.test";

const typeMailedCode: Step = (phone, server) =>
  type("Code", server.codeFor(NEWCOMER)!)(phone, server);

const loseSignal: Step = (phone) => phone.goOffline();

export const entrance: Leg = {
  role: null,
  stops: [
    stop("SignIn", [], "Send code"),
    stop(
      "SignIn: code",
      [type("Email", NEWCOMER), button("Send code")],
      "Check your email",
    ),
    stop(
      "ChooseFarm",
      [typeMailedCode, button("Sign in")],
      "Setting up a farm?",
    ),
    stop("CreateFarm", [button("Create farm")], "Farm name"),
    stop("JoinFarm", [back, button("Join farm")], "Your role"),
  ],
};

export const office: Leg = {
  role: "manager",
  stops: [
    stop("More", [tab("More")], "Farm settings"),
    stop("Markets", [button(/^Markets/)], "USD/bu"),
    stop("Team", [back, button(/^Team/)], "3 members"),
    stop("Team: member", [button(/^Scout/)], "Remove from farm"),
    stop(
      "FarmSettings",
      [cancel, back, button(/^Farm settings/)],
      "Standard moisture",
    ),
    stop(
      "FarmSettings: time zones",
      [button(/^Time zone/), type("Search time zones", "Canada")],
      /Winnipeg/,
    ),
    stop(
      "UnsentWork",
      [cancel, back, button(/^Unsent work/)],
      "Everything is sent",
    ),
    stop(
      "UnsentWork: waiting",
      [
        back,
        loseSignal,
        button(/^Farm settings/),
        radio("Imperial"),
        button("Save"),
        button(/^Unsent work/),
      ],
      "Send now",
    ),
    stop(
      "More: signing out",
      [back, button("Sign out")],
      "Sign out with unsent work?",
    ),
  ],
};
