alter table requests
  add absence_kind text check (absence_kind in ('paid_leave', 'sick', 'unpaid', 'other'));

update requests set absence_kind = 'other' where type = 'absence';

alter table requests add check ((absence_kind is not null) = (type = 'absence'));

create trigger leads_change_absence_kind before update on requests for each row
  when (request_role() = 'agent' and old.absence_kind is distinct from new.absence_kind)
  execute function refuse_change();
