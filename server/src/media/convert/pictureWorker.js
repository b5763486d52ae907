/** The program of a picture worker: it runs the tasks that the server sends, and ends with the server. */
import { Refusal } from "../../infra/errors.js";
import { damaged, isOutOfRoom } from "../refusals.js";
import * as pictures from "./pictures.js";

const TASKS = { ...pictures };

process.on("disconnect", () => process.exit());

process.on("message", async ({ task, input }) => {
  try {
    process.send({ result: await TASKS[task](input) });
  } catch (error) {
    if (isOutOfRoom(error)) return process.send({ failure: error.message });
    const { status, code, message } =
      error instanceof Refusal ? error : damaged();
    process.send({ refusal: { status, code, message } });
  }
});
