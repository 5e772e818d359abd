package recovery

import (
	"tercet/internal/api"
	"tercet/internal/postgres/db"
)

const (
	minPushRecoveryPct   = 67
	minSteadyRecoveryPct = 34
	lowHRVRatio          = 0.8
	shortSleepMin        = 6 * 60
	highRestingHRMargin  = 5
	minRecoverSignCount  = 2
)

func computeEnergy(day db.RecoveryDay, baselineHRVMs, baselineRestingHR *float64) api.Energy {
	energy := api.Energy{
		StrainSigns:       listStrainSigns(day, baselineHRVMs, baselineRestingHR),
		BaselineHrvMs:     baselineHRVMs,
		BaselineRestingHr: baselineRestingHR,
	}
	switch hasRecovery := day.RecoveryPct != nil; {
	case hasRecovery && *day.RecoveryPct >= minPushRecoveryPct:
		energy.State, energy.Reason = api.EnergyStatePush, api.EnergyReasonHighRecovery
	case baselineHRVMs != nil && *day.HrvMs >= *baselineHRVMs:
		energy.State, energy.Reason = api.EnergyStatePush, api.EnergyReasonHrvAtBaseline
	case hasRecovery && *day.RecoveryPct >= minSteadyRecoveryPct:
		energy.State, energy.Reason = api.EnergyStateSteady, api.EnergyReasonModerateRecovery
	case hasRecovery:
		energy.State, energy.Reason = api.EnergyStateRecover, api.EnergyReasonLowRecovery
	case len(energy.StrainSigns) >= minRecoverSignCount:
		energy.State, energy.Reason = api.EnergyStateRecover, api.EnergyReasonSeveralStrainSigns
	default:
		energy.State, energy.Reason = api.EnergyStateSteady, api.EnergyReasonFewStrainSigns
	}
	return energy
}

// listStrainSigns relies on a baseline being nil whenever day lacks its reading.
func listStrainSigns(day db.RecoveryDay, baselineHRVMs, baselineRestingHR *float64) []api.StrainSign {
	signs := []api.StrainSign{}
	// The tolerance keeps a reading of exactly 80% from falling under it by a rounding error.
	if baselineHRVMs != nil && *day.HrvMs < *baselineHRVMs*lowHRVRatio-1e-9 {
		signs = append(signs, api.StrainSignLowHrv)
	}
	if day.SleepMin != nil && *day.SleepMin < shortSleepMin {
		signs = append(signs, api.StrainSignShortSleep)
	}
	if baselineRestingHR != nil && float64(*day.RestingHr) >= *baselineRestingHR+highRestingHRMargin {
		signs = append(signs, api.StrainSignHighRestingHr)
	}
	return signs
}
