export interface DirectionService {
	/** Lays the app out in this direction. A phone restarts the app if that is a change. */
	apply(rightToLeft: boolean): Promise<void>;
}
