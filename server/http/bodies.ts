import express from "express";

export const jsonBody = express.json({ limit: "64kb" });
export const formBody = express.urlencoded({
	limit: "16kb",
	parameterLimit: 20,
});
