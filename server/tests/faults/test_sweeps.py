from samjho import jobs


def test_failing_sweep_does_not_stop_later_sweeps(factory, student, expert, clock, monkeypatch):
    def raise_error(_session, _now):
        raise ZeroDivisionError

    doubt = factory.create_assigned_doubt(student, expert)
    monkeypatch.setattr(jobs, "apply_status_changes", raise_error)
    clock.advance(hours=24)

    factory.run_jobs()

    assert expert.list_ids("/queue") == [doubt["id"]]
