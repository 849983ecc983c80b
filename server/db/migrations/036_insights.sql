-- Insights list ad-hoc work without reading the far more numerous visits.
create index on interventions (org_id, date) where ad_hoc;
