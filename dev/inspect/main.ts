import path from "node:path";
import { runJob } from "@/dev/run-job";

void runJob(path.join(__dirname, "jobs"));
