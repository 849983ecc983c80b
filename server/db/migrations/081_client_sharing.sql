-- A client's documents hold only what a lead shared. Stored records are private.
do $$
declare
  target regclass;
begin
  foreach target in array '{reports,quality_checks,requests,interventions}'::regclass[] loop
    execute format($sql$
      alter table %1$s add shared_with_client boolean not null default false;
      create policy agents_insert_private on %1$s as restrictive for insert
        with check (not shared_with_client or (select request_role() <> 'agent'));
      create trigger only_leads_share before update on %1$s for each row
        when (new.shared_with_client and not old.shared_with_client and request_role() = 'agent')
        execute function refuse_change();
    $sql$, target);
  end loop;
end $$;

create trigger agents_edit_private_reports before update on reports for each row
  when (new.shared_with_client and request_role() = 'agent'
    and ((old.title, old.body, old.intervention_id)
        is distinct from (new.title, new.body, new.intervention_id)
      or not old.photo_ids @> new.photo_ids))
  execute function refuse_change();

create trigger agents_edit_private_work before update on interventions for each row
  when (new.shared_with_client and request_role() = 'agent'
    and (old.description, old.site_id) <> (new.description, new.site_id))
  execute function refuse_change();

update clocks set epoch = default;
