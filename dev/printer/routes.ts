import express, { Router } from "express";
import { z } from "zod";
import { printHtml } from "./print-html";

const points = z.number().min(72).max(2000);
const jobSchema = z.object({
	html: z.string(),
	paper: z.object({ width: points, height: points }),
});

export const printerRoutes: Router = Router().post(
	"/print",
	express.json({ limit: "60mb" }),
	async (request, response) => {
		const job = jobSchema.safeParse(request.body);
		if (job.success)
			response.type("pdf").send(await printHtml(job.data.html, job.data.paper));
		else response.status(400).json({ error: z.prettifyError(job.error) });
	},
);
