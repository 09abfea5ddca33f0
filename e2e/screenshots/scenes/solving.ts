import type { Scene } from "@/e2e/screenshots/scene";
import { DOUBT_URL, fillInput, openTab, selectOption } from "@/e2e/screenshots/scene-steps";
import type { Phone } from "@/e2e/support/phone";

const drawStroke = (phone: Phone) =>
  phone.dragAcross(phone.getGraphic("Drawing page"), [0.3, 0.3], [0.55, 0.75]);

const COMPOSE = [openTab("Assigned"), (phone: Phone) => phone.getButton("Solve").last().click()];
const CANVAS = [
  ...COMPOSE,
  "Add drawing",
  selectOption("Photo 1"),
  selectOption("Arrow"),
  selectOption("Red"),
  drawStroke,
];
const SOLUTION = [
  ...CANVAS,
  "Save",
  "Text",
  fillInput("Text of block 2", "Check with the formula: $$x = \\frac{5 \\pm \\sqrt{25 - 24}}{2}$$"),
  "Move block 2 up",
];
const FORMULAS = String.raw`$$\begin{vmatrix} a & b \\ c & d \end{vmatrix} = \boxed{ad - bc}$$ $$\overrightarrow{AB} = 0.\overline{36}$$ $$\ce{CaCO3 ->[heat] CaO + CO2}$$ $$\begin{array}{|c|c|} \hline x & 1 \\ \hline y & 2 \\ \hline \end{array}$$`;

export const SOLVING_SCENES: Scene[] = [
  { screen: "queue", account: "expert", request: /\/queue$/ },
  { screen: "queue", state: "empty", account: "newExpert" },
  {
    screen: "assigned",
    account: "expert",
    steps: [openTab("Assigned")],
    request: /status=assigned/,
  },
  { screen: "assigned", state: "empty", account: "newExpert", steps: [openTab("Assigned")] },
  { screen: "compose", account: "expert", steps: SOLUTION },
  { screen: "compose", state: "empty", account: "expert", steps: COMPOSE, request: DOUBT_URL },
  { screen: "preview", account: "expert", steps: [...SOLUTION, "Preview"] },
  { screen: "canvas", account: "expert", steps: CANVAS },
  { screen: "canvas", state: "empty", account: "expert", steps: [...COMPOSE, "Add drawing"] },
  { screen: "analytics", account: "expert", steps: [openTab("Analytics")], request: /\/analytics/ },
  { screen: "analytics", state: "empty", account: "newExpert", steps: [openTab("Analytics")] },
  {
    screen: "assigned-solved",
    account: "expert",
    steps: [openTab("Assigned"), selectOption("Solved")],
  },
  {
    screen: "compose-symbols",
    account: "expert",
    steps: [...COMPOSE, "Text", "Maths symbols", "Fraction"],
  },
  {
    screen: "preview-formulas",
    account: "expert",
    steps: [...COMPOSE, "Text", fillInput("Text of block 1", FORMULAS), "Preview"],
  },
  { screen: "canvas-unsaved", account: "expert", steps: [...CANVAS, "Close"] },
];
