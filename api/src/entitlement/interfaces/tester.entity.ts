import { Entity, JoinColumn, OneToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../../account/interfaces/user.entity';

/** An account whose test purchases count, such as the one given to App Review. */
@Entity('testers')
export class TesterEntity {
    @PrimaryColumn('uuid')
    user_id!: string;

    @OneToOne(() => UserEntity)
    @JoinColumn({ name: 'user_id' })
    user!: UserEntity;
}
